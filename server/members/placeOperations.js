import { NO_VIP_FILTERS } from '@adult-dating-chat/rules/limits';
import { roundCoordinate } from '@adult-dating-chat/rules/matching/distance';
import { hasVipFilters } from '@adult-dating-chat/rules/matching/eligibility';
import { preferencesSchema } from '@adult-dating-chat/rules/schemas/matching';
import { locationSchema } from '@adult-dating-chat/rules/schemas/profile';
import { isVip } from '@adult-dating-chat/rules/standing';

import { findCity } from './cities.js';
import { updateUser } from './memberQueries.js';
import { parse } from '../platform/parse.js';
import { Refusal } from '../platform/refusal.js';

export function saveLocation({ db, clock }, member, body) {
  const { cityId, ...position } = parse(locationSchema, body);
  const place = cityId === undefined ? position : findCity(cityId);
  if (!place) throw new Refusal('location_invalid', { field: 'cityId' });
  return updateUser(db, member.id, {
    lat: roundCoordinate(place.lat),
    lng: roundCoordinate(place.lng),
    cityId: place.id ?? null,
    cityName: place.name ?? null,
    locatedAt: new Date(clock.now()),
  });
}

/** Preferences that this member may use. `vipFilters` is null when they are all off. */
export function parsePreferences(member, body, now) {
  const { vipFilters, ...ranges } = parse(preferencesSchema, body);
  const isFiltering = hasVipFilters(vipFilters ?? NO_VIP_FILTERS);
  if (isFiltering && !isVip(member, now)) throw new Refusal('vip_required');
  return { ...ranges, vipFilters: isFiltering ? vipFilters : null };
}

export const savePreferences = ({ db, clock }, member, body) =>
  updateUser(db, member.id, parsePreferences(member, body, clock.now()));
