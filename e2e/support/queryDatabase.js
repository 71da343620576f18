const { Client } = require('pg');

exports.queryDatabase = async (connectionString, sql, parameters) => {
  const client = new Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
};
