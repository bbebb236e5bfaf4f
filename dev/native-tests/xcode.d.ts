declare module 'xcode' {
  export function project(filePath: string): {
    parseSync(): { hash: { project: { objects: Record<string, object> } } };
  };
}
