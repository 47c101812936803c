// What a guest, a stranger, the author and a moderator get, in that order.
export const anyone = (status = 200) => [status, status, status, status];
export const signedIn = (status = 200) => [401, status, status, status];
export const authorOnly = (status = 200, others = 403) => [401, others, status, others];
export const moderatorOnly = (status = 200) => [401, 403, 403, status];
