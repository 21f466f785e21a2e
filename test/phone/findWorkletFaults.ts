import ts from 'typescript';
import { WORKLET_HOST_PATTERN } from './workletHosts';

/** Declaration files of functions that exist on the UI runtime. */
const UI_RUNTIME_API_PATTERN =
  /node_modules\/(typescript\/lib|@shopify\/react-native-skia|react-native-(reanimated|worklets|gesture-handler)|react-native\/.*globals)/;

function isLibraryNode(node: ts.Node) {
  return node.getSourceFile().fileName.includes('node_modules');
}

function isInside(node: ts.Node, ancestor: ts.Node) {
  return ts.findAncestor(node, (candidate) => candidate === ancestor) !== undefined;
}

function hasDirective({ statements }: ts.Block | ts.SourceFile) {
  return /^['"]worklet['"]/.test(statements[0]?.getText() ?? '');
}

/** Checks every branch of every worklet in `sourceFiles`, including those that no test executes. */
export function findWorkletFaults(checker: ts.TypeChecker, sourceFiles: readonly ts.SourceFile[]) {
  const faults: string[] = [];
  let workletCount = 0;

  function reportFault(node: ts.Node, description: string) {
    const file = node.getSourceFile();
    const { line } = file.getLineAndCharacterOfPosition(node.getStart());
    faults.push(`${file.fileName}:${line + 1}: ${node.getText()} ${description}`);
  }

  function isWorklet(node: ts.Node): boolean {
    if (!ts.isFunctionLike(node) || !('body' in node) || !node.body) return false;
    if (ts.isBlock(node.body) && hasDirective(node.body)) return true;
    if (hasDirective(node.getSourceFile())) return true;
    const call = ts.findAncestor(
      node.parent,
      (parent) => !ts.isPropertyAssignment(parent) && !ts.isObjectLiteralExpression(parent),
    )!;
    if (!ts.isCallExpression(call) || !WORKLET_HOST_PATTERN.test(call.expression.getText()))
      return false;
    return isLibraryNode(checker.getResolvedSignature(call)?.declaration ?? call);
  }

  function checkCall(call: ts.CallExpression | ts.NewExpression, worklet: ts.Node) {
    const callee = call.expression;
    const findLocalValue = (node: ts.Node) => {
      const declaration = ts.isIdentifier(node)
        ? checker.getSymbolAtLocation(node)?.valueDeclaration
        : undefined;
      if (!declaration || !isInside(declaration.parent, worklet)) return undefined;
      return (ts.isVariableDeclaration(declaration) && declaration.initializer) || declaration;
    };
    if (callee.getText() === 'scheduleOnRN') {
      const [callback] = call.arguments!;
      if (ts.isFunctionLike(findLocalValue(callback) ?? callback)) {
        reportFault(callee, 'receives a function that was created on the UI runtime');
      }
    }
    // The value of a parameter is unknown here; the simulated UI runtime checks those calls.
    if (findLocalValue(callee)) return;
    const target = checker.getResolvedSignature(call)?.declaration;
    if (
      target &&
      (UI_RUNTIME_API_PATTERN.test(target.getSourceFile().fileName) ||
        ts.findAncestor(target, isWorklet))
    )
      return;
    reportFault(callee, 'is not a worklet');
  }

  /** A worklet copies its captured values where it is defined, and is itself not hoisted. */
  function checkCapture(identifier: ts.Identifier, worklet: ts.Node) {
    const symbol = ts.isShorthandPropertyAssignment(identifier.parent)
      ? checker.getShorthandAssignmentValueSymbol(identifier.parent)
      : checker.getSymbolAtLocation(identifier);
    const declaration = symbol?.valueDeclaration;
    if (declaration?.getSourceFile() !== worklet.getSourceFile() || isInside(declaration, worklet))
      return;
    const isVariable = ts.isVariableDeclaration(declaration) || ts.isBindingElement(declaration);
    if (!isVariable && !(ts.isFunctionDeclaration(declaration) && isWorklet(declaration))) return;
    const findScope = (node: ts.Node) => ts.findAncestor(node.parent, ts.isFunctionLike);
    if (findScope(declaration) === findScope(worklet) && declaration.end > worklet.getStart()) {
      reportFault(identifier, 'is captured before it is defined');
    } else if (ts.getCombinedNodeFlags(declaration) & ts.NodeFlags.Let) {
      reportFault(identifier, 'is a let variable, whose changes do not cross runtimes');
    }
  }

  function visitNode(node: ts.Node, outerWorklet?: ts.Node) {
    if (ts.isTypeNode(node)) return;
    const worklet = outerWorklet ?? (isWorklet(node) ? node : undefined);
    if (worklet === node) workletCount++;
    if (worklet && (ts.isCallExpression(node) || ts.isNewExpression(node)))
      checkCall(node, worklet);
    if (worklet && ts.isIdentifier(node)) checkCapture(node, worklet);
    ts.forEachChild(node, (child) => visitNode(child, worklet));
  }

  for (const sourceFile of sourceFiles) visitNode(sourceFile);
  return { faults, workletCount };
}
