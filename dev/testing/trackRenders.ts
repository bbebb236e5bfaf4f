import { screen } from '@testing-library/react-native';

// React's Profiler reports only a subtree that the source wraps in it, and a spy
// cannot replace a component that its own module passes to `memo`. So renders
// are inferred from the rendered tree, which `UNSAFE_root` exposes.

function listInstances(componentName: string) {
  return screen.UNSAFE_root.findAll(
    ({ type }) => typeof type === 'function' && type.name === componentName,
  );
}

/** Each render creates new elements, so these props objects identify one render. */
function listOutputProps(instance: ReturnType<typeof listInstances>[number]) {
  return instance.children.flatMap(child =>
    typeof child === 'string' ? [] : [child.props],
  );
}

export function countMountedComponents(componentName: string): number {
  return listInstances(componentName).length;
}

/**
 * `countRendered` returns how many instances of the function component have
 * mounted or re-rendered since this call. A render is not detected when its
 * whole output is `null`, `props.children` or an unchanged memoized component.
 */
export function trackRenders(componentName: string) {
  const instances = listInstances(componentName);
  if (instances.length === 0) {
    throw new Error(`No mounted component is named "${componentName}"`);
  }
  const initialOutput = new Set(instances.flatMap(listOutputProps));
  return {
    countRendered: () =>
      listInstances(componentName).filter(instance =>
        listOutputProps(instance).some(props => !initialOutput.has(props)),
      ).length,
  };
}
