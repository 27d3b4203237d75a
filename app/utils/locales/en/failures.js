// What can go wrong without the server saying so.
export default {
  unreachable: 'We can’t reach the server. Check your connection and try again.',
  location_denied: 'Location is turned off for this app. Choose your city instead.',
  location_unavailable: 'We couldn’t find your position in time. Choose your city instead.',
  server_address_missing:
    'This build has no secure server address. Build it with an https API_URL.',
  unknown: 'Something went wrong. Try again.',
};
