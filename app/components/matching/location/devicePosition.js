import { roundCoordinate } from '@adult-dating-chat/rules/matching/distance';
import { useMutation, useQuery } from '@tanstack/react-query';

import { saveLocation } from '../../../caching/me';
import { queryClient } from '../../../caching/queryClient';
import { currentPosition, locationPermission } from '../../../device/position';
import { useSession } from '../../../stores/session';

const PERMISSION_KEY = ['locationPermission'];

const isSaved = ({ lat, lng }, saved) =>
  saved?.cityId === null &&
  saved.lat === roundCoordinate(lat) &&
  saved.lng === roundCoordinate(lng);

export async function savePosition(options) {
  const position = await currentPosition(options);
  const { user } = useSession.getState();
  if (user && !isSaved(position, user.location)) await saveLocation(position);
}

/** Undefined until known, and read again on each return to the app. */
export const useLocationAllowed = () =>
  useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: locationPermission,
    select: ({ status }) => status === 'granted',
    networkMode: 'always',
  }).data;

/** Asks for permission and saves the position. */
export const useLocateMe = () =>
  useMutation({
    mutationFn: () => savePosition({ ask: true }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: PERMISSION_KEY }),
  });
