const http = require('node:http');
const path = require('node:path');
const serveHandler = require('serve-handler');

/** Serves the single-page app in `directory` on localhost. */
function serveDirectory(directory, port) {
  const options = { public: directory, rewrites: [{ source: '**', destination: '/index.html' }] };
  return http
    .createServer((request, response) => serveHandler(request, response, options))
    .listen(port, 'localhost');
}

exports.serveDirectory = serveDirectory;

if (require.main === module)
  serveDirectory(path.join(__dirname, '../../dev/dist'), Number(process.argv[2]));
