import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

const SOURCE_DIRECTORIES = ['frontend/src', 'backend/src', 'backend/commands'];
// It translates every QuerySpec, so its own constraints have no literal fields.
const QUERY_BUILDER_FILE = 'frontend/src/platform/firebase/query-spec.ts';

function findNodes(root, matches) {
  const nodes = [];
  const visitNode = (node) => {
    if (matches(node)) nodes.push(node);
    ts.forEachChild(node, visitNode);
  };
  if (root) visitNode(root);
  return nodes;
}

/** Follows an identifier to its initialiser in the same file. */
function resolveNode(node) {
  if (!node || !ts.isIdentifier(node)) return node;
  const [declaration] = findNodes(
    node.getSourceFile(),
    (candidate) => ts.isVariableDeclaration(candidate) && candidate.name.getText() === node.text,
  );
  return declaration?.initializer ?? node;
}

function readLiteral(node) {
  const resolved = resolveNode(node);
  if (resolved && ts.isTemplateExpression(resolved)) return resolved.templateSpans.at(-1).literal.text;
  return resolved && ts.isStringLiteralLike(resolved) ? resolved.text : undefined;
}

const readCollectionId = (node) => readLiteral(node)?.split('/').at(-1);
const isMethodCall = (node) => ts.isCallExpression(node) && ts.isPropertyAccessExpression(node.expression);
const getProperty = (object, name) => object.properties.find((property) => property.name?.getText() === name);

function readQuerySpec(object) {
  const readTuples = (name) =>
    findNodes(
      resolveNode(getProperty(object, name)?.initializer ?? getProperty(object, name)?.name),
      (node) =>
        ts.isArrayLiteralExpression(node) && node.elements.length > 1 && ts.isStringLiteral(node.elements[1]),
    ).map((tuple) => tuple.elements.slice(0, 2).map(readLiteral));
  return {
    collectionId: readCollectionId(getProperty(object, 'collection')?.initializer),
    isGroup: false,
    filters: readTuples('where'),
    orders: readTuples('orderBy'),
  };
}

function readQueryChain(lastCall) {
  const query = { collectionId: undefined, isGroup: false, filters: [], orders: [] };
  for (let call = lastCall; isMethodCall(call); call = resolveNode(call.expression.expression)) {
    const method = call.expression.name.text;
    if (method === 'where') query.filters.unshift(call.arguments.slice(0, 2).map(readLiteral));
    if (method === 'orderBy')
      query.orders.unshift([readLiteral(call.arguments[0]), readLiteral(call.arguments[1]) ?? 'asc']);
    if (method.startsWith('collection'))
      return {
        ...query,
        collectionId: readCollectionId(call.arguments[0]),
        isGroup: method === 'collectionGroup',
      };
  }
  return query;
}

export function scanSource(fileName, text) {
  const source = ts.createSourceFile(fileName, text, ts.ScriptTarget.Latest, true);
  const isConstraintName = (name) => name === 'where' || name === 'orderBy';
  const constraintCalls = findNodes(
    source,
    (node) => isMethodCall(node) && isConstraintName(node.expression.name.text),
  );
  const lastCalls = constraintCalls.filter(
    (call) => !constraintCalls.some((other) => other.expression.expression === call),
  );
  const specs = findNodes(
    source,
    (node) =>
      ts.isObjectLiteralExpression(node) && (getProperty(node, 'where') || getProperty(node, 'orderBy')),
  );
  const modularCalls = findNodes(
    source,
    (node) => ts.isCallExpression(node) && isConstraintName(node.expression.getText()),
  );
  if (modularCalls.length > 0) throw new Error(`${fileName} must declare its query as a QuerySpec.`);

  const getLocation = (node) =>
    `${fileName}:${source.getLineAndCharacterOfPosition(node.getStart()).line + 1}`;
  return [
    ...specs.map((node) => ({ location: getLocation(node), ...readQuerySpec(node) })),
    ...lastCalls.map((node) => ({ location: getLocation(node), ...readQueryChain(node) })),
  ];
}

/** Every filtered or ordered Firestore query in the production source. */
export function scanQueries() {
  const rootDirectory = path.join(import.meta.dirname, '../..');
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(rootDirectory, directory), { recursive: true }).map(
      (file) => `${directory}/${file}`,
    ),
  )
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file) && file !== QUERY_BUILDER_FILE)
    .flatMap((file) => scanSource(file, readFileSync(path.join(rootDirectory, file), 'utf8')));
}
