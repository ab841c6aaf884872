// The limits of 49 CFR 395 subpart B, appendix A, section 7, for forms and the output file.

export const MAX_TRAILER_COUNT = 3;

export const MAX_FIELD_LENGTHS = {
  personName: 30,
  username: 60,
  unitNumber: 10,
  vin: 17,
  trailerNumber: 10,
  carrierName: 120,
  shippingDocument: 40,
  comment: 60,
  routingCode: 60,
  location: 60,
};

export type TextField = keyof typeof MAX_FIELD_LENGTHS;
