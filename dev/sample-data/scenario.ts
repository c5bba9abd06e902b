import type { ServiceContext } from '../../src/services/service-context';
import type { FakeServiceDependencies } from '../fakes/fake-service-dependencies';

/** A GSTR-3B due day. Each scenario starts at this time and may set another. */
export const SCENARIO_NOW = '2027-01-20T09:41';

export type ScenarioContext = ServiceContext & FakeServiceDependencies;

/** Fills an empty database through the services and configures the fakes. */
export type Scenario = (context: ScenarioContext) => void | Promise<void>;
