export interface FestivalIdentity {
  clubId: string;
  festivalId: string;
}

export interface RegisterIdentity extends FestivalIdentity {
  deviceId: string;
  registerId: string;
}

/** The key holds the whole identity, so a register exists as soon as its first operation is stored. */
export function getRegisterKeyPrefix({ clubId, festivalId, deviceId, registerId }: RegisterIdentity): string {
  return `register/${clubId}/${festivalId}/${deviceId}/${registerId}/`;
}

export function parseRegisterKey(key: string): RegisterIdentity | null {
  const [kind, clubId, festivalId, deviceId, registerId] = key.split('/');
  return kind === 'register' && clubId && festivalId && deviceId && registerId
    ? { clubId, festivalId, deviceId, registerId }
    : null;
}

/** The prefix of everything that can be discarded with a festival: pulled data and carts. */
export function getCacheKeyPrefix({ clubId, festivalId }: FestivalIdentity): string {
  return `cache/${clubId}/${festivalId}/`;
}
