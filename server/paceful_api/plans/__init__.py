"""POST /plans: the contract, the progression rules and their storage."""
