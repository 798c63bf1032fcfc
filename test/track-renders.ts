import { screen } from "@testing-library/react-native";
import type { ElementType } from "react";

type TestInstance = typeof screen.UNSAFE_root;

function isInside(instance: TestInstance | null, components: readonly ElementType[]): boolean {
  return instance !== null && (components.includes(instance.type) || isInside(instance.parent, components));
}

/**
 * Returns a function that lists the elements rendered since this call, except those below `allowedComponents`. A
 * component that renders gives each of its children a new props object.
 */
export function trackRenders(): (allowedComponents: readonly ElementType[]) => string[] {
  const listInstances = () => screen.UNSAFE_root.findAll(() => true);
  const initialProps = new Set<unknown>(listInstances().map(({ props }) => props));
  return (allowedComponents) =>
    listInstances()
      .filter((instance) => !initialProps.has(instance.props) && !isInside(instance.parent, allowedComponents))
      .map(({ type }) => (typeof type === "string" ? type : type.name));
}
