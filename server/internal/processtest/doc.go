// Package processtest tests the production binary in processes of its own: its commands, and its behavior under faults.
//
// Each test has its own database, storage directory and SMTP server. To interrupt an operation at a known point, a test
// locks a table and waits until the server's query is blocked on it.
package processtest
