packages:
  - contract
  - backend
  - frontend
  - e2e
  - bench

# The default layout puts /.pnpm/ into asset URLs and breaks the worklets Jest resolver.
nodeLinker: hoisted
savePrefix: ""

# Their binaries come as optional packages, so their install scripts have nothing to do.
allowBuilds:
  esbuild: false
  unrs-resolver: false

overrides:
  "@react-native/metro-config": 0.86.3
minimumReleaseAgeExclude:
  - mailparser@3.15.20
  - nodemailer@11.4.4
  - smtp-server@3.23.8
  - zod@4.7.3
