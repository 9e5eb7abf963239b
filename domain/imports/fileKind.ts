export interface FileKind {
  kind: string;
}
