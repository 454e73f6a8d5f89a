# Copies the database to a bucket every second. Litestream fills in ${…} from its environment.
snapshot:
  interval: 24h
  retention: 72h

dbs:
  - path: ${DATA_DIR}/moments.sqlite
    replica:
      type: s3
      endpoint: ${S3_ORIGIN}
      bucket: ${DATABASE_BUCKET}
      path: database
      region: ${S3_REGION}
      access-key-id: ${S3_ACCESS_KEY_ID}
      secret-access-key: ${S3_SECRET_ACCESS_KEY}
      sync-interval: 1s
