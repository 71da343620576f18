const { DATABASE_NAME, MAINTENANCE_DATABASE_URL } = require('./environment');
const { queryDatabase } = require('./queryDatabase');

module.exports = async () => {
  await queryDatabase(
    MAINTENANCE_DATABASE_URL,
    `DROP DATABASE IF EXISTS ${DATABASE_NAME} WITH (FORCE)`,
  );
};
