import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { createContext, use, useState, type Context, type ReactNode } from 'react';
import { IconOverridesContext } from '../pictures/icon-overrides.ts';
import { ThemeContext } from '../theme/ThemeScope.tsx';

let screenContexts = [
  ThemeContext,
  IconOverridesContext,
  NavigationContext,
  NavigationRouteContext,
] as Context<unknown>[];

/** Makes a screen's value of `context` reach its sheets. Call it when a module loads. */
export function addScreenContext<Value>(context: Context<Value>): void {
  screenContexts = [...screenContexts, context as Context<unknown>];
}

/** Like `createContext`, but the value also reaches sheets, which render outside their screen. */
export function createScreenContext<Value>(defaultValue: Value): Context<Value> {
  const context = createContext(defaultValue);
  addScreenContext(context);
  return context;
}

/** Wraps `children` in a provider for each screen context, with the value that the caller sees. */
export function useContextBridge(children: ReactNode): ReactNode {
  // Fixed at mount: a provider added by a lazily loaded module would remount `children`.
  const [contexts] = useState(screenContexts);
  let element = children;
  for (const Provider of contexts) {
    element = <Provider value={use(Provider)}>{element}</Provider>;
  }
  return element;
}
