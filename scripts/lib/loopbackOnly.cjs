// Even offline, Expo's command line opens a socket toward a public address to learn the
// machine's own. Builds and tests preload this file to give it the loopback address instead.
const path = require('node:path');

const address = {
  iname: 'lo',
  address: '127.0.0.1',
  family: 'IPv4',
  internal: true,
  gateway: null,
};

const cli = require.resolve('@expo/cli', { paths: [require.resolve('expo')] });
const id = require.resolve('lan-network', { paths: [path.dirname(cli)] });

require.cache[id] = /** @type {NodeJS.Module} */ ({
  id,
  filename: id,
  loaded: true,
  exports: { lanNetwork: async () => address, lanNetworkSync: () => address },
});
