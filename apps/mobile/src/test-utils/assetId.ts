// Metro turns a required asset into a number. This is that number in tests without jest-expo.
export default 1;
