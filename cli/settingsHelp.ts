const COMMON = `  HOST, PORT             where to listen (127.0.0.1, 8080)
  DATABASE_URL           PostgreSQL, in place of the embedded database
  TRUSTED_PROXIES        addresses or ranges whose X-Forwarded-For is believed
  RATE_LIMIT_PER_MINUTE  scales every request limit (300)
  LOG_LEVEL              info, error or silent (info)`;

export const SANDBOX_HELP = `
Optional environment variables:
  REGION_DIR             an imported region, in place of the demo town
  DATA_DIR               where its data is kept (.data/sandbox)
  PUBLIC_URL             the address at which a phone reaches it
${COMMON}`;

export const SERVE_HELP = `
Required environment variables:
  REGION_DIR             a region imported with --atms
  BANK_NAME, BANK_PHONE  the bank, and the number that the app offers to call
  BANK_API_URL           the bank's API, over https
  BANK_API_KEY           its key, of 32 characters or more
  BANK_WEBHOOK_SECRET    signs its webhooks, of 32 characters or more
  OIDC_ISSUER            its OpenID Connect provider, over https
  OIDC_CLIENT_ID         this server's client there
  OIDC_CLIENT_SECRET     that client's secret

Optional, though production needs DATABASE_URL:
  DATA_DIR               the embedded database's folder (.data/server)
${COMMON}`;
