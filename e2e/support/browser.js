const which = require('which');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

function findChromium() {
  const executablePath = EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(
    Boolean
  );
  if (!executablePath) throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH`);
  return executablePath;
}

exports.BROWSER_OPTIONS = {
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic'],
};
