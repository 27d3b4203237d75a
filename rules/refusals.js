// Every refusal, by code: its HTTP status and its English message.
import {
  AGE_RANGE,
  BIO_LENGTH,
  CODE_DIGITS,
  DISTANCE_KM,
  INTEREST_COUNT,
  MESSAGE_LENGTH,
  NAME_LENGTH,
  NOTE_LENGTH,
  PHOTO_COUNT,
} from './limits.js';

const span = ({ min, max }) => `${min} to ${max}`;

const MESSAGES_BY_STATUS = {
  400: {
    invalid_request: 'That request is not valid.',
    email_invalid: 'Enter an e-mail address like name@example.com.',
    phone_invalid: 'That is not a full phone number. Try it with + and your country code.',
    address_required: 'Give either an e-mail address or a phone number.',
    email_sign_in_off: 'This server cannot send e-mail. Sign in with your phone number.',
    phone_sign_in_off: 'This server cannot send text messages. Sign in with your e-mail.',
    code_format: `Enter the ${CODE_DIGITS} digits of your code.`,
    code_wrong: 'That code is not right. Check it and try again.',
    code_expired: 'That code has expired. Ask for a new one.',
    birth_date_invalid: 'That date does not exist. Check the day, month and year.',
    birth_date_future: 'That date is in the future. Check the year.',
    birth_date_locked: 'Your birth date cannot be changed.',
    name_length: `Your name needs ${span(NAME_LENGTH)} characters.`,
    name_invisible: 'Your name needs a letter, number or symbol that others can see.',
    bio_length: `Keep your bio to ${BIO_LENGTH.max} characters.`,
    text_invalid: 'That text holds characters that cannot be saved.',
    gender_required: 'Choose your gender.',
    seek_genders_required: 'Choose who you would like to see.',
    intention_required: 'Choose what you are looking for.',
    interests_count: `Choose ${span(INTEREST_COUNT)} interests.`,
    choice_unknown: 'One of those choices is not on the list.',
    lifestyle_conflict: 'Choose at most one lifestyle tag in each group.',
    photos_required: 'Add at least one photo.',
    photos_too_many: `You can have up to ${PHOTO_COUNT.max} photos.`,
    photo_unusable: 'A photo is no longer available. Remove it and add it again.',
    safety_rules_required: 'Accept the safety rules to continue.',
    file_required: 'Attach a photo in the field "file".',
    location_invalid: 'Give a latitude and longitude, or choose a city from the list.',
    age_range_invalid: `Ages run from ${span(AGE_RANGE)}, youngest first.`,
    distance_invalid: `Distance runs from ${span(DISTANCE_KM)} km.`,
    message_length: `A message needs ${span(MESSAGE_LENGTH)} characters.`,
    reason_required: 'Choose a reason.',
    note_length: `Keep the note to ${NOTE_LENGTH.max} characters.`,
    cursor_invalid: 'That page is not valid. Start the list again.',
    not_yourself: 'You cannot do that to yourself.',
  },
  401: { session_over: 'Your session has ended. Sign in again.' },
  402: { payment_refused: 'The store refused the payment. You were not charged.' },
  403: {
    underage: 'You must be 18 or older',
    suspended: 'Your account is suspended.',
    banned: 'Your account is banned.',
    profile_required: 'Finish your profile first.',
    vip_required: 'That is a VIP feature.',
    out_of_likes: 'Out of likes',
    moderators_only: 'Only moderators can do that.',
    own_case: 'Another moderator has to review your own case.',
    you_unverified: 'You can chat once your age is verified.',
    they_unverified: 'You can chat once your match has verified their age.',
    store_off: 'VIP is not on sale.',
    tls_required: 'This server only answers over HTTPS.',
  },
  404: {
    not_found: 'There is nothing here.',
    unavailable: 'This person is no longer available.',
    match_not_found: 'This chat is no longer available.',
    plan_unknown: 'That plan is not on sale.',
  },
  409: {
    location_required: 'Set your location to see people nearby.',
    nothing_to_undo: 'There is no pass to undo.',
    boost_used: 'You have used this week’s boost.',
    already_verified: 'Your age is already verified.',
    verification_pending: 'Your selfie is already waiting for review.',
    already_decided: 'Another moderator has already decided this.',
    message_id_taken: 'That message id is already in use.',
  },
  413: {
    file_too_large: 'That photo is over 10 MB. Choose a smaller one.',
    too_many_pixels: 'That photo is over 120 megapixels. Choose a smaller one.',
    request_too_large: 'That request is too large.',
  },
  415: { not_an_image: 'That file is not a photo we can read. Use JPEG, PNG, WebP or HEIC.' },
  429: {
    too_many_requests: 'That was too fast. Wait a moment and try again.',
    too_many_codes: 'Too many codes were sent to this address. Try again in an hour.',
    too_many_tries: 'Too many wrong codes. Try again in an hour.',
    too_many_uploads: 'Too many photos for now. Try again in an hour.',
  },
  500: { server_error: 'Something went wrong on our side. Try again.' },
  503: {
    server_unavailable: 'The server is unavailable for a moment. Try again.',
    code_not_sent: 'We could not send your code. Check the address or try again soon.',
    storage_full: 'The server has no room for photos right now. Try again later.',
  },
};

export const REFUSALS = Object.fromEntries(
  Object.entries(MESSAGES_BY_STATUS).flatMap(([status, messages]) =>
    Object.entries(messages).map(([code, message]) => [code, { status: Number(status), message }])
  )
);
