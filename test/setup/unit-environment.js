const { TestEnvironment } = require('jest-environment-node');

module.exports = require('./with-host-globals')(TestEnvironment);
