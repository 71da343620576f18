// These differ from the ports of `npm run dev`, so both can run at once.
exports.API_PORT = Number(process.env.E2E_API_PORT || 8180);
exports.PREVIEW_PORT = exports.API_PORT + 2;

const buildDatabaseUrl = databaseName => {
  const url = new URL(
    process.env.DATABASE_URL || 'postgres://localhost:5432?sslmode=disable',
  );
  url.pathname = databaseName;
  // The Go driver falls back to the operating system's user, and pg only to $USER.
  url.username ||= process.env.PGUSER || require('node:os').userInfo().username;
  return url.href;
};

exports.DATABASE_NAME = `dateward_e2e_${exports.API_PORT}`;
exports.DATABASE_URL = buildDatabaseUrl(exports.DATABASE_NAME);
exports.MAINTENANCE_DATABASE_URL = buildDatabaseUrl('postgres');
