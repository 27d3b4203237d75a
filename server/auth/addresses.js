import { emailSchema } from '@adult-dating-chat/rules/schemas/signIn';
import ipaddr from 'ipaddr.js';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/max';

import { Refusal } from '../platform/refusal.js';
import { SettingsError } from '../platform/settings.js';

function asE164(typed, region) {
  const defaultCountry = isSupportedCountry(region ?? '') ? region : undefined;
  const number = parsePhoneNumberFromString(typed, { defaultCountry, extract: false });
  // "Possible" and not "valid": number ranges open faster than the library's tables are updated.
  return number?.isPossible() ? number.number : undefined;
}

/** The one spelling of a parsed `{email}` or `{phone, region}`, and the way to reach it. */
export function normaliseAddress({ email, phone, region }) {
  if (email !== undefined) return { way: 'email', address: email };
  const address = asE164(phone, region);
  if (!address) throw new Refusal('phone_invalid', { field: 'phone' });
  return { way: 'phone', address };
}

export const moderatorAddresses = (typedAddresses) =>
  new Set(
    typedAddresses.map((typed) => {
      const address = emailSchema.isValidSync(typed)
        ? emailSchema.cast(typed)
        : asE164(typed.trim());
      if (address) return address;
      throw new SettingsError(
        `MODERATORS: "${typed}" is not an e-mail address or a +phone number.`
      );
    })
  );

/** One IPv6 customer holds a whole /64, so it counts as one network address. */
export function networkOf(ip) {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}
