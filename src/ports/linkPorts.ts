export interface LinkPorts {
  linkSource: object | null;
}
