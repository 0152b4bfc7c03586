// Every other file here covers one area of the app, and exports `{ tours, walks }` by name.
// A tour goes through screens, sheets and dialogs, and calls `visit(name)` at each.
// A walk has the `steps` to double-tap, and perhaps its own storage `keys` and a `file` to pick. A step
// is the testID to tap, or says what to do `before` the next, or finds its own `target`.
const fs = require('node:fs');

const areas = fs
  .readdirSync(__dirname)
  .filter((name) => !['index.js', 'shared.js'].includes(name))
  .map((name) => require(`./${name}`));

const gather = (kind) => Object.assign({}, ...areas.map((area) => area[kind]));

module.exports = { TOURS: gather('tours'), WALKS: gather('walks') };
