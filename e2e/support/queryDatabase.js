const { Client } = require('pg');

exports.queryDatabase = async (connectionString, sql) => {
  const client = new Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
};
