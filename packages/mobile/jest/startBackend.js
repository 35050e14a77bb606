// Screen tests run against the real server and simulated units, in a process of their own.
const { fork } = require('node:child_process');
const path = require('node:path');

module.exports = async function startBackend() {
  const backendProcess = fork(
    require.resolve('@fobless/dev/src/testing/backendProcess'),
    {
      cwd: path.join(__dirname, '../../..'),
      execArgv: ['--import', 'tsx'],
    }
  );
  const { serverUrl, simulatorUrl } = await new Promise((resolve, reject) => {
    backendProcess.once('message', resolve);
    backendProcess.once('exit', code =>
      reject(new Error(`The backend exited with code ${code}`))
    );
  });
  globalThis.backendProcess = backendProcess;
  Object.assign(process.env, {
    TEST_SERVER_URL: serverUrl,
    TEST_SIMULATOR_URL: simulatorUrl,
    TZ: 'Europe/Prague',
  });
};
