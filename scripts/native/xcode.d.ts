declare module 'xcode' {
  /** Maps each object id to its object, and `<id>_comment` to a string. */
  type Section<Entry> = Record<string, Entry | string>;

  export interface ProjectObjects {
    PBXBuildFile: Section<{ fileRef: string }>;
    PBXFileReference: Section<{ path: string; sourceTree: string }>;
    PBXResourcesBuildPhase: Section<{ files: { value: string }[] }>;
    XCBuildConfiguration: Section<{ buildSettings: Record<string, string | number | undefined> }>;
  }

  export function project(filePath: string): {
    parseSync(): { hash: { project: { objects: ProjectObjects } } };
  };
}
