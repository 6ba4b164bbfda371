/** The HTTP API. The server must handle every entry, and clients can call nothing else. */
import { ACCOUNT_ENDPOINTS } from "./accounts";
import { MAP_ENDPOINTS } from "./map";
import { MONITORING_ENDPOINTS } from "./monitoring";
import { ORDER_ENDPOINTS } from "./orders";
import { ROUTING_ENDPOINTS } from "./routing";
import { UPLOAD_ENDPOINTS } from "./uploads";

export const ENDPOINTS = {
  ...ACCOUNT_ENDPOINTS,
  ...MAP_ENDPOINTS,
  ...MONITORING_ENDPOINTS,
  ...ORDER_ENDPOINTS,
  ...ROUTING_ENDPOINTS,
  ...UPLOAD_ENDPOINTS,
};
