const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { register } = require('tsx/cjs/api');

const unregisterTypeScript = register();
const { handlePreviewRequest } = require('./server/handlePreviewRequest.ts');
unregisterTypeScript();

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.blockList = [config.resolver.blockList, /\/(dev\/data|hdr-engine\/build[^/]*)\//].flat();
config.server.unstable_priorityMiddleware = [handlePreviewRequest];

module.exports = config;
