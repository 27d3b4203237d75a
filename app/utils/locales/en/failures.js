// What can go wrong without the server saying so.
export default {
  unreachable: 'We can’t reach the server. Check your connection and try again.',
  location_denied: 'Location is turned off for this app. Choose your city instead.',
  location_unavailable: 'We couldn’t find your position in time. Choose your city instead.',
  server_address_missing:
    'This build has no secure server address. Build it with an https API_URL.',
  picker_failed: 'Your photos could not be opened. Try again, or choose another.',
  camera_denied:
    'The camera is turned off for this app. We need it for one live selfie, so that a moderator can check that you are an adult.',
  camera_failed: 'The camera could not be opened. Try again.',
  birth_date_digits: 'Write the day, month and year in numbers, like 27, 4 and 1992.',
  birth_year_digits: 'Write the year with four digits, like 1992.',
  unknown: 'Something went wrong. Try again.',
};
