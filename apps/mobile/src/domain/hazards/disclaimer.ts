export interface Disclaimer {
  version: string;
  statements: { title: string; body: string }[];
}

/** In force until the server reports a version. The server's version 1 has the same text. */
export const BUNDLED_DISCLAIMER: Disclaimer = {
  version: '1',
  statements: [
    {
      title: 'Use it at your own risk',
      body: 'Route Risk is a preview and may change or end at any time.',
    },
    {
      title: 'Alerts may be wrong',
      body: 'They come from past crashes. They can be late, missing or out of date.',
    },
    {
      title: 'It is only an aid',
      body: 'It does not replace signs, signals or your own judgment.',
    },
    {
      title: 'Safe driving is your duty',
      body: 'Keep your eyes on the road and follow the law at all times.',
    },
  ],
};
