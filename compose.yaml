# A PostgreSQL server for development, at the address that `npm run dev` expects.
services:
  postgres:
    image: postgres:15
    environment:
      POSTGRES_PASSWORD: postgres
    ports:
      - 127.0.0.1:5432:5432
    shm_size: 512mb
    volumes:
      - postgres-data:/var/lib/postgresql/data

volumes:
  postgres-data:
