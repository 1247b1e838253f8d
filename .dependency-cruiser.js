// A folder imports only from itself and from those after it.
const appLayers = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'services',
  'store',
  'device',
  '(constants|utils|assets)',
];
const serverLayers = ['workflows', 'features', 'platform'];

const forbid = (name, from, to) => ({name, severity: 'error', from, to});

const downwardOnly = (root, layers) =>
  layers
    .slice(1)
    .map((layer, above) =>
      forbid(
        'imports-run-down',
        {path: `^${root}/${layer}/`},
        {path: `^${root}/(${layers.slice(0, above + 1).join('|')})/`},
      ),
    );

module.exports = {
  forbidden: [
    forbid('no-circles', {}, {circular: true}),
    {
      ...forbid(
        'no-circles-between-features',
        {path: '^server/src/features/[^/]+$'},
        {circular: true},
      ),
      scope: 'folder',
    },
    ...downwardOnly('src', appLayers),
    ...downwardOnly('server/src', serverLayers),
    forbid(
      'shipped-code-stands-alone',
      {pathNot: '\\.test\\.tsx?$'},
      {path: '^(dev|test|bench)/'},
    ),
    forbid(
      'server-stands-alone',
      {path: '^server/'},
      {path: '^(scanner|src)/'},
    ),
    forbid('app-stands-alone', {path: '^src/'}, {path: '^(scanner|server)/'}),
    forbid(
      'contract-stands-alone',
      {path: '^contract/'},
      {path: '^(src|server|scanner|translations)/'},
    ),
    forbid(
      'screens-use-hooks',
      {path: '^src/screens/'},
      {path: '^src/services/'},
    ),
    forbid(
      'areas-share-through-components',
      {path: '^src/screens/([^/]+)/'},
      {path: '^src/screens/', pathNot: '^src/screens/$1/'},
    ),
    forbid(
      'entries-hand-the-device-in',
      {pathNot: '^(index\\.js|src/device/native/)'},
      {path: '^src/device/native/'},
    ),
    forbid(
      'sql-stands-in-queries',
      {pathNot: 'queries\\.ts$|^server/src/platform/database/'},
      {path: 'sql-template-tag'},
    ),
  ],
  options: {
    doNotFollow: {path: 'node_modules|^(dev|test|bench)/'},
    exclude: {path: '^(server|scanner)/(dist|\\.cache)/'},
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
