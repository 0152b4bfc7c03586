// Nothing but this app writes to its storage on a phone.

export const onOutsideWrite = () => () => {};
