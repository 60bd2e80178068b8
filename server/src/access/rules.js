// Every route names one of these as its `config`. A route without one stops the server from starting.
const rule = (access) => ({ access });

export const anyone = rule({ tokens: null });
export const loginToken = rule({ tokens: ['login'] });
export const registerToken = rule({ tokens: ['register'] });
export const registerOrStaff = rule({ tokens: ['register', 'staff'] });

/** A signed-in employee who holds `needed`: one permission, any one of a list, or nothing in particular. */
export const staff = (needed) => rule({ tokens: ['staff'], needed });

/** The same, or a register sending queued work that such an employee did, named by `employeeId` in the body. */
export const staffOrQueued = (needed) => rule({ tokens: ['staff', 'register'], needed, queued: true });
