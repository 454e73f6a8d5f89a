/** Values that last until this tab is closed, through a reload or a trip to an issuer. */
export const visitStorage: Storage = sessionStorage
