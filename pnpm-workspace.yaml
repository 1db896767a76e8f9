packages:
  - apps/*
  - packages/*
nodeLinker: hoisted
ignoredBuiltDependencies:
  - '@parcel/watcher'
  - '@swc/core'
  - esbuild
  - unrs-resolver
