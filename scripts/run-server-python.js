// Runs the server's Python with this script's arguments, in server/.
const { spawn } = require('node:child_process');
const { existsSync } = require('node:fs');
const path = require('node:path');

const SERVER_DIRECTORY = path.join(__dirname, '..', 'server');
const BIN_DIRECTORY = path.join(SERVER_DIRECTORY, '.venv', 'bin');
const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt';

// An empty virtual environment has `python` too, so the check is for an installed command.
if (!existsSync(path.join(BIN_DIRECTORY, 'uvicorn'))) {
  console.error(`The server's Python packages are missing. Run: ${INSTALL_COMMAND}`);
  process.exit(1);
}

const python = spawn(path.join(BIN_DIRECTORY, 'python'), process.argv.slice(2), {
  cwd: SERVER_DIRECTORY,
  stdio: 'inherit',
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => python.kill(signal));
python.on('exit', (exitCode) => process.exit(exitCode ?? 1));
