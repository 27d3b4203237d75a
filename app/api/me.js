import { http } from './client';

const userOf = ({ data }) => data.user;

export const fetchMe = () => http.get('/me').then(userOf);

export const putProfile = (profile) => http.put('/me/profile', profile).then(userOf);

export const putLocation = (place) => http.put('/me/location', place).then(userOf);

export const putPaused = (paused) => http.put('/me/paused', { paused }).then(userOf);

export const postSelfie = (selfieKey) => http.post('/verification', { selfieKey }).then(userOf);

export const deleteNotice = (id) => http.delete(`/me/notices/${id}`);

export const deleteMe = () => http.delete('/me');
