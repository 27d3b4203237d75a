import { http } from './client';

const userOf = ({ data }) => data.user;

export const fetchMe = () => http.get('/me').then(userOf);

export const putProfile = (profile) => http.put('/me/profile', profile).then(userOf);

export const putLocation = (place) => http.put('/me/location', place).then(userOf);
