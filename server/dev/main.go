// Command dev runs the API for development: on loopback, with a token issuer, CORS for the
// browser preview, and the fake model unless LLM_BASE_URL is set.
package main

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"dateward/server/dev/devdatabase"
	"dateward/server/dev/devtoken"
	"dateward/server/dev/fakemodel"
	"dateward/server/internal/app"
	"dateward/server/internal/config"
)

const defaultListenAddress = "127.0.0.1:8080"

func main() {
	if err := run(env.ToMap(os.Environ())); err != nil {
		fmt.Fprintf(os.Stderr, "The API cannot run: %v\n", err)
		os.Exit(1)
	}
}

func run(environment map[string]string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	listener, err := listenOnLoopback(cmp.Or(environment["LISTEN_ADDRESS"], defaultListenAddress))
	if err != nil {
		return err
	}
	defer listener.Close()

	var fake *fakemodel.Model
	modelNotice := fmt.Sprintf("AI answers come from the model %q at LLM_BASE_URL.", environment["LLM_MODEL"])
	if environment["LLM_BASE_URL"] == "" {
		fake = fakemodel.Start()
		// Closing the fake first keeps shutdown from waiting for a delayed answer.
		context.AfterFunc(ctx, fake.Close)
		maps.Copy(environment, fake.Environment())
		modelNotice = "AI answers are canned. Set LLM_BASE_URL and LLM_MODEL to use a real model."
	}

	server, err := buildServer(ctx, environment, fake, slog.New(slog.NewTextHandler(os.Stdout, nil)))
	if err != nil {
		return err
	}
	defer server.Close()

	fmt.Printf("The API is running at http://%s\n%s\n", listener.Addr(), modelNotice)
	return server.Serve(ctx, listener)
}

// listenOnLoopback rejects any other address, because /dev/token issues Pro tokens without authentication.
func listenOnLoopback(address string) (net.Listener, error) {
	tcpAddress, err := net.ResolveTCPAddr("tcp", address)
	if err != nil || !tcpAddress.IP.IsLoopback() {
		return nil, fmt.Errorf("LISTEN_ADDRESS is %q. Set it to a loopback address and port, such as %s",
			address, defaultListenAddress)
	}
	listener, err := net.ListenTCP("tcp", tcpAddress)
	if err != nil {
		return nil, fmt.Errorf("%w\nStop the program on that port, or set LISTEN_ADDRESS to another", err)
	}
	return listener, nil
}

// buildServer returns the production app plus CORS and the dev routes. fake is nil for a real model.
func buildServer(
	ctx context.Context, environment map[string]string, fake *fakemodel.Model, logger *slog.Logger,
) (*app.App, error) {
	issuer, err := devtoken.NewIssuer()
	if err != nil {
		return nil, err
	}
	db, err := devdatabase.Parse(environment["DATABASE_URL"])
	if err != nil {
		return nil, err
	}
	maps.Copy(environment, issuer.Environment())
	environment["DATABASE_URL"] = db.URL()
	cfg, err := config.Load(environment)
	if err != nil {
		return nil, err
	}

	if err := db.CreateIfMissing(ctx); err != nil {
		return nil, err
	}
	server, err := app.New(ctx, cfg, logger, allowLocalOrigins())
	if err != nil {
		return nil, err
	}
	devRoutes{issuer: issuer, fake: fake}.registerRoutes(server.Router)
	return server, nil
}
