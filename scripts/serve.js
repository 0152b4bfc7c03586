// Serves a folder on this machine only: node scripts/serve.js [folder] [port]
const http = require('node:http');
const handler = require('serve-handler');

function serve(folder, port = 0) {
  const server = http.createServer((request, response) =>
    handler(request, response, { public: folder }),
  );
  return new Promise((resolve) => {
    server.listen(port, '127.0.0.1', () =>
      resolve({ server, url: `http://127.0.0.1:${server.address().port}` }),
    );
  });
}

if (require.main === module) {
  const [folder = 'dist', port = 8080] = process.argv.slice(2);
  serve(folder, Number(port)).then(({ url }) => console.log(`Serving ${folder} at ${url}`));
}

module.exports = { serve };
