/** The AI stand-in's connection. The `.invalid` domain is reserved, so it never resolves. */
export const TEST_PROVIDER = {
  address: 'https://stand-in.invalid/v1',
  model: 'stand-in-small',
  key: 'homewren-stand-in-key-4c1f',
};
