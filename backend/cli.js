import { program } from 'commander';
import { registerAccountCommands } from './commands/accountCommands.js';
import { registerAiCommands } from './commands/aiCommands.js';
import { registerEntitlementCommands } from './commands/entitlementCommands.js';
import { registerImportCommand } from './commands/importCommand.js';
import { registerLibraryCommands } from './commands/libraryCommands.js';
import { rejectOptionsConsumedByNpm } from './commands/npmOptions.js';
import { registerPeopleCommands } from './commands/peopleCommands.js';
import { registerVideoCommands } from './commands/videoCommands.js';
import { exitWithError } from './errors/exitWithError.js';

program.name('npm run').showHelpAfterError();
program.hook('preAction', (_, command) => rejectOptionsConsumedByNpm(command));
registerImportCommand(program);

const adminCommand = program.command('admin').description('run an administrative command');
registerLibraryCommands(adminCommand);
registerVideoCommands(adminCommand);
registerAccountCommands(adminCommand);
registerEntitlementCommands(adminCommand);
registerAiCommands(adminCommand);
registerPeopleCommands(adminCommand);

await program.parseAsync().catch(exitWithError);
