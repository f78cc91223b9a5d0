import type { ParseFailure } from '@/types/domain';

export type ServerUrlResult = { ok: true; url: string | null } | ParseFailure;

const MALFORMED: ParseFailure = {
  ok: false,
  reason: 'Enter an address, like https://backup.example.com',
};

/** Blank text gives null, which selects the default server. A bare host name gets HTTPS. */
export function parseServerUrl(text: string, isHttpAllowed: boolean): ServerUrlResult {
  const address = text.trim();
  if (address === '') return { ok: true, url: null };
  if (/\s/.test(address)) return MALFORMED;

  let url: URL;
  try {
    url = new URL(address.includes('://') ? address : `https://${address}`);
  } catch {
    return MALFORMED;
  }
  if (url.username || url.password || url.search || url.hash) return MALFORMED;
  if (url.protocol !== 'https:' && !(isHttpAllowed && url.protocol === 'http:')) {
    return { ok: false, reason: 'The address must start with https://' };
  }
  return { ok: true, url: url.origin + url.pathname.replace(/\/+$/, '') };
}
