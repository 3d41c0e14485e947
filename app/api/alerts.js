import { officeQueryOf, subscriptionOf } from '../../core/alerts/areas.js';
import { request } from './client';

const bearing = (secret) => ({ headers: { Authorization: `Bearer ${secret}` } });

export const checkWarnings = (officeCodes, signal) =>
  request('/alerts/check', { params: { areas: officeCodes }, signal });

export const findOfficeCodes = async (place) =>
  (await request('/offices', { params: officeQueryOf(place) })).officeCodes;

export const putInstall = (installId, data) =>
  request('/install', { method: 'PUT', data, ...bearing(installId) });

export function putArea(installId, area) {
  const { officeCode, ...data } = subscriptionOf(area);
  return request(`/install/areas/${officeCode}`, { method: 'PUT', data, ...bearing(installId) });
}

export const deleteArea = (installId, { officeCode }) =>
  request(`/install/areas/${officeCode}`, { method: 'DELETE', ...bearing(installId) });

export const getMessages = (pushToken, after) =>
  request('/messages', { params: { after }, ...bearing(pushToken) });
