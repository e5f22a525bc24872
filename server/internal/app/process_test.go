package app_test

import (
	"os/exec"
	"regexp"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// process is a child process that is killed when the test ends.
type process struct {
	t       *testing.T
	command *exec.Cmd
	exited  chan struct{}

	outputMutex sync.Mutex
	output      strings.Builder
}

func startProcess(t *testing.T, command *exec.Cmd) *process {
	t.Helper()
	child := &process{t: t, command: command, exited: make(chan struct{})}
	command.Stdout, command.Stderr = child, child
	require.NoError(t, command.Start())
	go func() {
		defer close(child.exited)
		_ = command.Wait()
	}()
	t.Cleanup(func() {
		child.kill()
		if t.Failed() {
			t.Logf("output of %s:\n%s", command.Path, child.getOutput())
		}
	})
	return child
}

func (p *process) Write(content []byte) (int, error) {
	p.outputMutex.Lock()
	defer p.outputMutex.Unlock()
	return p.output.Write(content)
}

func (p *process) getOutput() string {
	p.outputMutex.Lock()
	defer p.outputMutex.Unlock()
	return p.output.String()
}

// waitForOutput returns the first match of pattern and its submatches.
func (p *process) waitForOutput(pattern string) (matches []string) {
	p.t.Helper()
	expression := regexp.MustCompile(pattern)
	waitUntil(p.t, "the output matches "+pattern, func() bool {
		matches = expression.FindStringSubmatch(p.getOutput())
		return matches != nil
	})
	return matches
}

func (p *process) waitForExitCode() int {
	p.t.Helper()
	waitUntil(p.t, "the process exits", func() bool {
		select {
		case <-p.exited:
			return true
		default:
			return false
		}
	})
	return p.command.ProcessState.ExitCode()
}

// kill sends SIGKILL.
func (p *process) kill() {
	_ = p.command.Process.Kill()
	<-p.exited
}
