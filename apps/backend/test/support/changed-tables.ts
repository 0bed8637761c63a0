import type { Sandbox } from '@whiskerhood/dev-server/sandbox'

/** Resolves with a function that names the tables in which a row changed since it last ran. */
export async function watchTables({ query }: Sandbox) {
  await query(`
    CREATE UNLOGGED TABLE changed_tables (name text);
    CREATE FUNCTION note_change() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
      INSERT INTO changed_tables SELECT TG_TABLE_NAME WHERE OLD::text IS DISTINCT FROM NEW::text;
      RETURN NULL;
    END $$;
    DO $$ DECLARE watched text; BEGIN
      FOR watched IN
        SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'changed_tables'
      LOOP
        EXECUTE format('CREATE TRIGGER note_change AFTER INSERT OR UPDATE OR DELETE ON %I
          FOR EACH ROW EXECUTE FUNCTION note_change()', watched);
      END LOOP;
    END $$`)
  return async () => {
    const changes = await query('DELETE FROM changed_tables RETURNING name')
    return [...new Set(changes.map(({ name }) => String(name)))]
  }
}
