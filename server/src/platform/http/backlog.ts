/**
 * How many connections may wait to be accepted. A venue that scans a QR code
 * overflows Node's 511, and those left out try again only after a second.
 */
export const BACKLOG = 4096;
