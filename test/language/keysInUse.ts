import ts from "typescript";

/** Every value that a string or template in the shipped source can take, as far as its types say. */
export function keysInUse() {
  const host = { ...ts.sys, onUnRecoverableConfigFileDiagnostic: () => {} };
  const { fileNames, options } = ts.getParsedCommandLineOfConfigFile("tsconfig.json", {}, host)!;
  const shipped = fileNames.filter(
    (name) => !/\/(dev|scripts)\//.test(name.replace(process.cwd(), "")),
  );
  const program = ts.createProgram(shipped, options);
  const checker = program.getTypeChecker();
  const found = new Set<string>();

  function valuesOf(node: ts.Node) {
    const type = checker.getTypeAtLocation(node);
    return (type.isUnion() ? type.types : [type]).flatMap((each) =>
      each.isStringLiteral() ? each.value : [],
    );
  }
  function visit(node: ts.Node) {
    if (ts.isStringLiteral(node)) found.add(node.text);
    if (ts.isTemplateExpression(node)) {
      const texts = node.templateSpans.reduce(
        (starts, { expression, literal }) =>
          starts.flatMap((start) =>
            valuesOf(expression).map((value) => start + value + literal.text),
          ),
        [node.head.text],
      );
      texts.forEach((text) => found.add(text));
    }
    ts.forEachChild(node, visit);
  }
  shipped.forEach((name) => visit(program.getSourceFile(name)!));
  return found;
}
