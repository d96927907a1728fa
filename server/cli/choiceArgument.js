import { Argument } from "commander";

/** Creates a command argument that accepts one of `choices`, in any letter case. */
export function createChoiceArgument(name, description, choices) {
  const argument = new Argument(name, description).choices(choices);
  const validateChoice = argument.parseArg;
  return argument.argParser((value) => validateChoice(value.trim().toLowerCase()));
}
