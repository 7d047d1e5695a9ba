export interface NodeTables {
  nodeIdentity: { id: string };
}
