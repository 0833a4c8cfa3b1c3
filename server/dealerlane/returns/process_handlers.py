from dealerlane.processes.handlers import ProcessHandlers

PROCESS_HANDLERS: ProcessHandlers = {}
