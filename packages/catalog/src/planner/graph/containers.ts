import {
  addFractions,
  createFraction,
  hasChanceYield,
  type RecipeBook,
} from '../../recipes/index.ts';
import {
  getOrCreateResource,
  type InputEdge,
  type OutputEdge,
  type PlanGraph,
  type ResourceNode,
  type StepNode,
} from './nodes.ts';

/** An input whose container comes back, and the input of the step that fills it again. */
export interface ContainerRefill {
  readonly emptyingInput: InputEdge;
  readonly containerInput: InputEdge;
}

/** The container input of a step that only turns one `container` into one `filledItem`. */
function findContainerInput(
  book: RecipeBook,
  filledItem: ResourceNode,
  container: ResourceNode,
): InputEdge | undefined {
  const step = filledItem.producer;
  if (!step) return undefined;
  const { recipe, inputs } = step;
  const [output, ...otherOutputs] = recipe.outputs;
  const isPlainFilling =
    output?.amount === 1 &&
    output.chance.denominator === 1 &&
    otherOutputs.length === 0 &&
    !inputs.some((input) => book.getReturnedContainer(recipe, input.resource.id));
  return isPlainFilling
    ? inputs.find((input) => input.resource === container && input.amountPerRun === 1)
    : undefined;
}

function addByProduct(step: StepNode, resource: ResourceNode, amountPerRun: number): void {
  const yieldPerRun = createFraction(amountPerRun);
  const output = step.outputs.find((candidate) => candidate.resource === resource);
  if (output) output.yieldPerRun = addFractions(output.yieldPerRun, yieldPerRun);
  else step.outputs.push({ step, resource, yieldPerRun, producedAmount: 0 });
}

/** Adds the containers that come back as by-products, as a draining recipe lists them itself. */
export function addReturnedContainers(book: RecipeBook, graph: PlanGraph, step: StepNode): void {
  if (!step.recipe.returnsContainers) return;
  for (const { resource, amountPerRun } of step.inputs) {
    const containerId = book.getReturnedContainer(step.recipe, resource.id);
    if (containerId !== undefined) {
      addByProduct(step, getOrCreateResource(graph.resources, containerId), amountPerRun);
    }
  }
}

function listRefills(book: RecipeBook, { step, resource, yieldPerRun }: OutputEdge) {
  const refills: ContainerRefill[] = [];
  const isUsedByStep =
    resource.producer === step || step.inputs.some((input) => input.resource === resource);
  if (isUsedByStep || hasChanceYield(step.recipe, resource.id)) return refills;
  let remainingAmount = yieldPerRun.numerator;
  for (const emptyingInput of step.inputs) {
    const containerInput = findContainerInput(book, emptyingInput.resource, resource);
    if (containerInput && emptyingInput.amountPerRun <= remainingAmount) {
      remainingAmount -= emptyingInput.amountPerRun;
      refills.push({ emptyingInput, containerInput });
    }
  }
  return refills;
}

/** Takes the containers that the plan fills again out of the step's by-products. */
export function extractRefills(book: RecipeBook, step: StepNode): ContainerRefill[] {
  const stepRefills = step.outputs.flatMap((output) => {
    const refills = listRefills(book, output);
    for (const { emptyingInput } of refills) {
      output.yieldPerRun = createFraction(
        output.yieldPerRun.numerator - emptyingInput.amountPerRun,
      );
    }
    return refills;
  });
  step.outputs = step.outputs.filter((output) => output.yieldPerRun.numerator > 0);
  return stepRefills;
}

export function addContainerLoops(refills: readonly ContainerRefill[]): void {
  for (const { containerInput, emptyingInput } of refills) {
    if (containerInput.step.containerLoop) continue;
    const emptyingInputs = refills
      .filter((refill) => refill.containerInput === containerInput)
      .map((refill) => refill.emptyingInput);
    const filledItem = emptyingInput.resource;
    const loop = { filledItem, containerInput, emptyingInputs, surplusAmount: 0 };
    containerInput.step.containerLoop = loop;
    containerInput.resource.containerLoops.push(loop);
  }
}
