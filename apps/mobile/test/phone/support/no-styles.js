// Metro compiles the style sheet. Under Jest an import of it gets this empty module.
